import { OneOfField } from '@/components/fields/ChoiceFields';
import { Card } from '@/components/primitives/Card';
import { CATALOGUES, LANGUAGES, text } from '@/localization';
import { useLanguageChoice } from '@/services/language-store';

export function LanguageChoice() {
  const { chosen } = useLanguageChoice();

  return (
    <Card>
      <OneOfField
        label={text.profile.language}
        options={[null, ...LANGUAGES]}
        labelOf={(language) =>
          language ? CATALOGUES[language].profile.languageName : text.profile.phoneLanguage
        }
        value={chosen}
        onChange={(language) => useLanguageChoice.setState({ chosen: language })}
      />
    </Card>
  );
}
