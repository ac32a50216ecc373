import { LIMITS } from '@crewdocket/domain/limits';
import {
  useId,
  useRef,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type ReactNode,
  type Ref,
} from 'react';

import { BrowserInputBox } from '@/components/ui/BrowserInputBox';
import type { FieldProps } from '@/components/ui/Field';

import styles from './combobox.module.css';
import { SuggestionList, type Suggestion } from './SuggestionList';

const NO_HIGHLIGHT = -1;

const INPUT_STYLE: CSSProperties = { width: 0, minWidth: 80, minHeight: 30 };

interface ComboboxProps<Item> extends FieldProps {
  /** The typed text. The caller filters `suggestions` by it. */
  value: string;
  suggestions: readonly Item[];
  placeholder?: string;
  autoFocus?: boolean;
  /** Shown in the box before the text: an icon, or chips of the chosen values. */
  leading?: ReactNode;
  /** Lets Enter pick the first suggestion. Leave it unset where free text is a valid value. */
  highlightFirst?: boolean;
  ref?: Ref<HTMLInputElement>;
  onChangeText: (text: string) => void;
  onSelect: (suggestion: Item) => void;
  onBackspaceWhenEmpty?: () => void;
  onBlur?: () => void;
}

/** A text input with suggestions, following the WAI-ARIA combobox pattern. */
export function Combobox<Item extends Suggestion>({
  value,
  suggestions,
  placeholder,
  autoFocus,
  leading,
  highlightFirst,
  ref,
  onChangeText,
  onSelect,
  onBackspaceWhenEmpty,
  onBlur,
  ...fieldProps
}: ComboboxProps<Item>) {
  const listId = useId();
  const anchorRef = useRef<HTMLDivElement>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [highlightedIndex, setHighlightedIndex] = useState(NO_HIGHLIGHT);
  const isExpanded = isOpen && suggestions.length > 0;
  const activeIndex = Math.min(highlightedIndex, suggestions.length - 1);

  function openList(): void {
    setIsOpen(true);
    setHighlightedIndex(highlightFirst ? 0 : NO_HIGHLIGHT);
  }

  function closeList(selection?: Item): void {
    setIsOpen(false);
    if (selection !== undefined) {
      onSelect(selection);
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const actionsByKey: Partial<Record<string, () => void>> = isExpanded
      ? {
          ArrowDown: () => setHighlightedIndex((activeIndex + 1) % suggestions.length),
          ArrowUp: () =>
            setHighlightedIndex((activeIndex > 0 ? activeIndex : suggestions.length) - 1),
          Enter: () => closeList(suggestions[activeIndex]),
          Escape: () => closeList(),
        }
      : { ArrowDown: openList };
    const action = actionsByKey[event.key];
    if (action !== undefined && !event.nativeEvent.isComposing) {
      event.preventDefault();
      action();
    } else if (event.key === 'Backspace' && value === '' && !event.repeat) {
      onBackspaceWhenEmpty?.();
    }
  }

  return (
    <BrowserInputBox
      {...fieldProps}
      renderInput={(domProps) => (
        <div ref={anchorRef} className={styles.content}>
          {leading}
          <input
            {...domProps}
            ref={ref}
            role="combobox"
            aria-autocomplete="list"
            aria-expanded={isExpanded}
            aria-controls={isExpanded ? listId : undefined}
            aria-activedescendant={
              isExpanded && activeIndex !== NO_HIGHLIGHT ? `${listId}-${activeIndex}` : undefined
            }
            autoComplete="off"
            autoFocus={autoFocus}
            maxLength={LIMITS.nameLength}
            placeholder={placeholder}
            value={value}
            style={{ ...domProps.style, ...INPUT_STYLE }}
            onClick={openList}
            onKeyDown={handleKeyDown}
            onChange={(event) => {
              onChangeText(event.target.value);
              openList();
            }}
            onBlur={(event) => {
              domProps.onBlur?.(event);
              closeList();
              onBlur?.();
            }}
          />
          {isExpanded && (
            <SuggestionList
              id={listId}
              anchorRef={anchorRef}
              suggestions={suggestions}
              activeIndex={activeIndex}
              onHighlight={setHighlightedIndex}
              onSelect={closeList}
            />
          )}
        </div>
      )}
    />
  );
}
