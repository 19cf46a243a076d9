import { useDispatch, useSelector } from "react-redux";

import Icon from "../../components/common/Icon";
import ListRow from "../../components/common/ListRow";
import Notice from "../../components/common/Notice";
import RowGroup from "../../components/common/RowGroup";
import ScreenLayout from "../../components/common/ScreenLayout";
import { useLocale } from "../../hooks/useLocale";
import { LANGUAGE_NAMES } from "../../i18n/locale";
import { languageChosen, selectChosenLanguage } from "../../store/settings/settingsSlice";

const LanguageScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const chosenLanguage = useSelector(selectChosenLanguage);
  const options = [[null, t("settings.language.phone")], ...Object.entries(LANGUAGE_NAMES)];

  return (
    <ScreenLayout title={t("settings.language.title")}>
      <RowGroup role="radiogroup" aria-label={t("settings.language.title")}>
        {options.map(([language, name]) => {
          const isChosen = language === chosenLanguage;
          return (
            <ListRow
              key={String(language)}
              role="radio"
              aria-checked={isChosen}
              title={name}
              hasChevron={false}
              trailing={
                <Icon
                  name={isChosen ? "radiobox-marked" : "radiobox-blank"}
                  color={isChosen ? "primary" : "outline"}
                />
              }
              onPress={() => dispatch(languageChosen(language))}
            />
          );
        })}
      </RowGroup>
      <Notice text={t("settings.language.note")} />
    </ScreenLayout>
  );
};

export default LanguageScreen;
