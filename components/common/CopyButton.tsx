import type { ReactElement } from 'react';
import { useCopy } from '../../hooks/useCopy';
import { IconButton } from './IconButton';

interface CopyButtonProps {
  /** What is copied, as in "UPC". */
  subject: string;
  text: string;
}

export function CopyButton({ subject, text }: CopyButtonProps): ReactElement {
  const { isCopied, copyText } = useCopy();
  return (
    <IconButton
      icon={isCopied ? 'check-circle' : 'content-copy'}
      color={isCopied ? 'success' : 'link'}
      label={isCopied ? `${subject} copied` : `Copy ${subject}`}
      size={20}
      onPress={() => copyText(text)}
    />
  );
}
