import type { ReactNode } from 'react';
import { useStores } from '../hooks/useStores';
import { logError } from '../utils/logError';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { showToast } from './ToastHost';

interface LinkRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  url: string;
}

/** A `ListRow` that opens a web page in the browser. */
export function LinkRow({ url, ...rowProps }: LinkRowProps) {
  const { links } = useStores().services;

  function handlePress(): void {
    links.openUrl(url).catch((error: unknown) => {
      logError(`Opening ${url}`, error);
      showToast(`Could not open ${url}`, 'danger');
    });
  }

  return (
    <ListRow
      {...rowProps}
      role="link"
      trailing={<Icon name="open-in-new" color="textMuted" />}
      onPress={handlePress}
    />
  );
}
