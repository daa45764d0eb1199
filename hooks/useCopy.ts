import { useEffect, useState } from 'react';
import { useServices } from '../contexts/RuntimeContext';
import { useAnnouncement } from './useAnnouncement';

const CONFIRMATION_DURATION_MS = 2_000;

interface CopyControl {
  /** True for a moment after each copy. */
  isCopied: boolean;
  copyText(text: string): void;
}

export function useCopy(): CopyControl {
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? 'Copied' : undefined);

  useEffect(() => {
    if (!isCopied) {
      return undefined;
    }
    const timer = setTimeout(
      () => setIsCopied(false),
      CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyText(text: string): void {
    clipboard.copyText(text);
    setIsCopied(true);
  }

  return { isCopied, copyText };
}
