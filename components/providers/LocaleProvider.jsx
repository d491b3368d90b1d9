import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { i18n, loadLocale } from "../../locales";
import { chooseLanguage } from "../../locales/languages";
import { selectSettings } from "../../redux/selectors/basics";
import { toastShown } from "../../redux/slices/feedback";
import { adoptDirection } from "../../redux/thunks/lifecycle";
import { useDeviceLocale } from "../../services/deviceLocale";
import { LocaleContext } from "./contexts";

/** `t` for messages from outside the screens, whose years and lists of parts are still raw. */
const sayWith =
  (t, format) =>
  (message, { parts, year, ...values } = {}) =>
    t(message, {
      ...values,
      year: year && format.digits(year),
      parts: parts
        ?.map((part) => t(`parts.${part}`))
        .join(t("counts.separator")),
    });

const LocaleProvider = ({ children }) => {
  const dispatch = useDispatch();
  const choice = useSelector((state) => selectSettings(state).language);
  const chosenWeekStart = useSelector(
    (state) => selectSettings(state).weekStart,
  );
  const device = useDeviceLocale();
  const { code, region } = chooseLanguage(choice, device.tags);
  const [locale, setLocale] = useState(null);
  const { t } = useTranslation("translation", { i18n, lng: locale?.tag });

  useEffect(() => {
    let isWanted = true;
    loadLocale(code, region)
      .catch(() => {
        dispatch(
          toastShown({ message: "errors.languageFailed", isError: true }),
        );
        return loadLocale("en");
      })
      .then((loaded) => {
        if (!isWanted) return;
        setLocale(loaded);
        dispatch(adoptDirection(loaded));
      });
    return () => (isWanted = false);
  }, [code, region, dispatch]);

  const weekStart =
    chosenWeekStart ?? device.weekStart ?? locale?.usualWeekStart;
  const value = useMemo(
    () => locale && { ...locale, t, say: sayWith(t, locale.format), weekStart },
    [locale, t, weekStart],
  );

  return value && <LocaleContext value={value}>{children}</LocaleContext>;
};

export default LocaleProvider;
