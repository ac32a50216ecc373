import { useImperativeHandle, useRef, type CSSProperties, type ReactNode, type Ref } from 'react';

const NO_BOX_STYLE: CSSProperties = { display: 'contents' };

export type FocusRef = Ref<{ focus: () => void }>;

/** Lets a form focus an invalid date or time input, which takes no ref of its own. */
export function InputFocusTarget({ ref, children }: { ref: FocusRef; children: ReactNode }) {
  const containerRef = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    focus: () => containerRef.current?.querySelector('input')?.focus(),
  }));

  return (
    <div ref={containerRef} style={NO_BOX_STYLE}>
      {children}
    </div>
  );
}
