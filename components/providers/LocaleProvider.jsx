import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { i18n, loadLocale } from "../../locales";
import { chooseLanguage } from "../../locales/languages";
import { translators } from "../../locales/translators";
import { selectSettings } from "../../redux/selectors/basics";
import { applyDirection } from "../../services/appearance";
import {
  useDeviceLanguages,
  useDeviceWeekStart,
} from "../../services/deviceLocale";
import { logFault } from "../../services/log";
import { LocaleContext } from "./contexts";

const orEnglish = async (error) => {
  logFault(error);
  return { ...(await loadLocale("en")), isStandIn: true };
};

/** Its `weekStart`, 0 for Sunday, is the user's choice, the device's, or the language's. */
const LocaleProvider = ({ children }) => {
  const choice = useSelector((state) => selectSettings(state).language);
  const chosenStart = useSelector((state) => selectSettings(state).weekStart);
  const deviceStart = useDeviceWeekStart();
  const { code, region } = chooseLanguage(choice, useDeviceLanguages());
  const [locale, setLocale] = useState(null);
  const { t } = useTranslation("translation", { i18n, lng: locale?.tag });

  useEffect(() => {
    let isWanted = true;
    loadLocale(code, region)
      .catch(orEnglish)
      .then((loaded) => {
        if (!isWanted) return;
        setLocale(loaded);
        applyDirection(loaded);
      });
    return () => (isWanted = false);
  }, [code, region]);

  const weekStart = chosenStart ?? deviceStart ?? locale?.usualWeekStart();
  const value = locale && {
    ...locale,
    ...translators(t, locale.format),
    weekStart,
  };

  return value && <LocaleContext value={value}>{children}</LocaleContext>;
};

export default LocaleProvider;
