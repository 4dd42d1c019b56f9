import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps extends Pick<TextProps, 'style'> {
  /** Nothing is rendered without a message. */
  message: string | undefined;
}

/** The error beside one field. `InlineError` is for a whole form. */
export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="footnote" color="danger" style={style}>
      {message}
    </Text>
  ) : null;
}
