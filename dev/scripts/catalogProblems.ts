import { LANGUAGES, type Language } from '@crewdocket/domain/i18n/languages';
import {
  isLiteralElement,
  isPluralElement,
  isPoundElement,
  isSelectElement,
  parse,
  type MessageFormatElement,
} from '@formatjs/icu-messageformat-parser';
import { attempt, uniq, xor } from 'es-toolkit';

type Messages = Record<string, string>;

/** The console's bundle holds only the shared messages, and these files never enter it. */
const OUTSIDE_CONSOLE = /(^|\/)(phone|server|starterTemplates)\//;
/** For whole numbers, a language's `many` can be left to the `other` branch. */
const OPTIONAL_PLURAL_FORM = 'many';

function flattenElements(elements: MessageFormatElement[]): MessageFormatElement[] {
  return elements.flatMap((element) => {
    const branches = 'options' in element ? Object.values(element.options) : [];
    return [element, ...branches.flatMap(({ value }) => flattenElements(value))];
  });
}

function parsePattern(pattern: string): MessageFormatElement[] {
  return flattenElements(parse(pattern));
}

/** The name of each value, and "name=branch" for each branch of a `select`. */
function listPlaceholders(elements: MessageFormatElement[]): string[] {
  return uniq(
    elements.flatMap((element) => {
      if (isLiteralElement(element) || isPoundElement(element)) {
        return [];
      }
      const branches = isSelectElement(element) ? Object.keys(element.options) : [];
      return [element.value, ...branches.map((branch) => `${element.value}=${branch}`)];
    }),
  );
}

function findPatternProblem(language: Language, pattern: string, english: string) {
  if (pattern.trim() === '') {
    return 'is empty';
  }
  const [, elements] = attempt(() => parsePattern(pattern));
  if (elements === null) {
    return 'is not valid ICU syntax';
  }

  const differences = xor(listPlaceholders(elements), listPlaceholders(parsePattern(english)));
  if (differences.length > 0) {
    return `differs from the English in the placeholders ${differences.join(', ')}`;
  }

  const { pluralCategories } = new Intl.PluralRules(LANGUAGES[language].locale).resolvedOptions();
  const missingForm = pluralCategories.find(
    (form) =>
      form !== OPTIONAL_PLURAL_FORM &&
      elements.some((element) => isPluralElement(element) && !(form in element.options)),
  );
  return missingForm && `lacks the plural form "${missingForm}"`;
}

export function listTranslationProblems(
  language: Language,
  messages: Messages,
  englishMessages: Messages,
): string[] {
  return Object.keys({ ...englishMessages, ...messages }).flatMap((code) => {
    const [pattern, english] = [messages[code], englishMessages[code]];
    if (pattern === undefined || english === undefined) {
      return `${language}: ${code} ${pattern === undefined ? 'is missing' : 'has no English message'}`;
    }
    const problem = findPatternProblem(language, pattern, english);
    return problem ? `${language}: ${code} ${problem}` : [];
  });
}

/** A code counts as used only where it is written out whole, in single quotes. */
export function listUsageProblems(
  { codes, sharedCodes }: { codes: string[]; sharedCodes: string[] },
  sourcesByPath: Record<string, string>,
): string[] {
  return codes.flatMap((code) => {
    const paths = Object.entries(sourcesByPath).flatMap(([path, source]) =>
      source.includes(`'${code}'`) ? path : [],
    );
    if (paths.length === 0) {
      return `${code} is unused`;
    }
    return paths
      .filter((path) => !sharedCodes.includes(code) && !OUTSIDE_CONSOLE.test(path))
      .map((path) => `${code} is not a shared message, so ${path} cannot use it`);
  });
}
