import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Notice } from './Notice';

export function ErrorNotice({ text }: { text: string }): ReactElement {
  return <Notice icon={CircleAlert} text={text} isError />;
}
