import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { i18n, loadLocale } from "../../locales";
import { chooseLanguage } from "../../locales/languages";
import { translators } from "../../locales/translators";
import { selectSettings } from "../../redux/selectors/basics";
import { localeLoaded } from "../../redux/slices/locale";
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

const LocaleProvider = ({ children }) => {
  const dispatch = useDispatch();
  const choice = useSelector((state) => selectSettings(state).language);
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
        const usualWeekStart = deviceStart ?? loaded.usualWeekStart();
        dispatch(localeLoaded({ tag: loaded.tag, usualWeekStart }));
        setLocale(loaded);
        applyDirection(loaded);
      });
    return () => {
      isWanted = false;
    };
  }, [code, region, deviceStart, dispatch]);

  const value = locale && {
    ...locale,
    ...translators(t, locale.format),
  };

  return value && <LocaleContext value={value}>{children}</LocaleContext>;
};

export default LocaleProvider;
