import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useOpenUrl } from './useOpenUrl';

interface LinkRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  url: string;
}

/** A `ListRow` that opens a web page in the browser. */
export function LinkRow({ url, ...rowProps }: LinkRowProps) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      {...rowProps}
      role="link"
      trailing={<Icon name="open-in-new" color="textMuted" />}
      onPress={() => openUrl(url, `Could not open ${url}`)}
    />
  );
}
