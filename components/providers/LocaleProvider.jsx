import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { i18n, loadLocale } from "../../locales";
import { chooseLanguage } from "../../locales/languages";
import { translators } from "../../locales/translators";
import { selectSettings } from "../../redux/selectors/basics";

import { adoptDirection } from "../../redux/thunks/lifecycle";
import { useDeviceLanguages } from "../../services/deviceLocale";
import { logFault } from "../../services/log";
import { LocaleContext } from "./contexts";

const LocaleProvider = ({ children }) => {
  const dispatch = useDispatch();
  const choice = useSelector((state) => selectSettings(state).language);
  const { code, region } = chooseLanguage(choice, useDeviceLanguages());
  const [locale, setLocale] = useState(null);
  const { t } = useTranslation("translation", { i18n, lng: locale?.tag });

  useEffect(() => {
    let isWanted = true;
    loadLocale(code, region)
      .catch(async (error) => {
        logFault(error);
        return { ...(await loadLocale("en")), isStandIn: true };
      })
      .then((loaded) => {
        if (!isWanted) return;
        setLocale(loaded);
        dispatch(adoptDirection(loaded));
      });
    return () => (isWanted = false);
  }, [code, region, dispatch]);

  const value = useMemo(
    () => locale && { ...locale, ...translators(t, locale.format) },
    [locale, t],
  );

  return value && <LocaleContext value={value}>{children}</LocaleContext>;
};

export default LocaleProvider;
