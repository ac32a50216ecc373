import { useLayoutEffect, useRef, type CSSProperties, type RefObject } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/inputProps';
import { Column } from '@/components/ui/Layout';
import { RADII, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/contexts/AppearanceContext';

const MAX_HEIGHT = 248;
const ANCHOR_GAP = 6;

export interface Suggestion extends Option {
  description?: string;
  chip?: { label: string; tone: Tone };
}

interface SuggestionListProps<Item> {
  id: string;
  anchorRef: RefObject<HTMLElement | null>;
  suggestions: readonly Item[];
  activeIndex: number;
  onHighlight: (index: number) => void;
  onSelect: (suggestion: Item) => void;
}

function alignWithAnchor(list: HTMLElement, anchor: HTMLElement): void {
  const { top, bottom, left, width } = anchor.getBoundingClientRect();
  list.style.left = `${left}px`;
  list.style.width = `${width}px`;
  const fitsBelow = bottom + ANCHOR_GAP + list.offsetHeight <= window.innerHeight;
  list.style.top = `${fitsBelow ? bottom + ANCHOR_GAP : top - ANCHOR_GAP - list.offsetHeight}px`;
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

/** A popover, so that no scrolling ancestor clips it and no later field covers it. */
export function SuggestionList<Item extends Suggestion>(props: SuggestionListProps<Item>) {
  const { id, anchorRef, suggestions, activeIndex, onHighlight, onSelect } = props;
  const { colors, control, shadows, tones } = useAppTheme();
  const listRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const list = listRef.current;
    const anchor = anchorRef.current;
    if (list === null || anchor === null) {
      return;
    }
    const updatePosition = () => alignWithAnchor(list, anchor);
    list.togglePopover(true);
    updatePosition();
    window.addEventListener('scroll', updatePosition, true);
    return () => window.removeEventListener('scroll', updatePosition, true);
  });

  const listStyle: CSSProperties = {
    inset: 'auto',
    boxSizing: 'border-box',
    maxHeight: MAX_HEIGHT,
    padding: 4,
    border: `1px solid ${colors.border}`,
    borderRadius: RADII.chip,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  };
  const optionStyle: CSSProperties = {
    display: 'flex',
    alignItems: 'center',
    gap: 8,
    boxSizing: 'border-box',
    minHeight: control.smallHeight,
    padding: '4px 10px',
    borderRadius: RADII.tag,
    cursor: 'pointer',
  };

  return (
    <div
      ref={listRef}
      id={id}
      popover="manual"
      role="listbox"
      aria-label="Suggestions"
      style={listStyle}
      // Keeps the focus in the input, whose blur would close the list before the click.
      onMouseDown={(event) => event.preventDefault()}
    >
      {suggestions.map((suggestion, index) => (
        <div
          key={suggestion.value}
          ref={index === activeIndex ? scrollIntoView : undefined}
          id={`${id}-${index}`}
          role="option"
          aria-selected={index === activeIndex}
          style={{ ...optionStyle, background: index === activeIndex ? tones.info.tint : 'none' }}
          onMouseMove={() => onHighlight(index)}
          onClick={() => onSelect(suggestion)}
        >
          <Column fill>
            <AppText weight="semibold" numberOfLines={1}>
              {suggestion.label}
            </AppText>
            {Boolean(suggestion.description) && (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {suggestion.description}
              </AppText>
            )}
          </Column>
          {suggestion.chip && <Chip dot {...suggestion.chip} />}
        </div>
      ))}
    </div>
  );
}
