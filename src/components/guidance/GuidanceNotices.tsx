import { observer } from 'mobx-react-lite';
import { Banner } from '../Banner';
import { HeadingNotice } from '../heading/HeadingNotice';
import { useFixNotice } from './useFixNotice';

/** Every reason to doubt the arrow. It is empty when the fix and the heading are good. */
export const GuidanceNotices = observer(function GuidanceNotices() {
  const fixNotice = useFixNotice();
  return (
    <>
      {fixNotice && <Banner {...fixNotice} />}
      <HeadingNotice />
    </>
  );
});
