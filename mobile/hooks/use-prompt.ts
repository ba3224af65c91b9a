import { useCallback, useRef, useState } from 'react';

interface Prompt {
  isOpen: boolean;
  /** Opens the prompt, and resolves when it closes. */
  open: () => Promise<void>;
  close: () => void;
}

/** The state of a screen or sheet that asynchronous code waits for. */
export function usePrompt(): Prompt {
  const [isOpen, setIsOpen] = useState(false);
  const resolveRef = useRef<() => void>(null);

  const open = useCallback(() => {
    setIsOpen(true);
    return new Promise<void>((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  const close = useCallback(() => {
    setIsOpen(false);
    resolveRef.current?.();
  }, []);

  return { isOpen, open, close };
}
