import { noticeAdded } from '@data/store/noticesSlice';

import { useRuntime } from './useRuntime';

interface SharingActions {
  openUrl: (url: string) => void;
  shareText: (text: string) => void;
}

/** Opens another app, and shows a notice when the device has none for the content. */
export function useSharing(): SharingActions {
  const { services, store } = useRuntime();
  const reportFailure = (): void => {
    store.dispatch(noticeAdded({ kind: 'sharing', errorCode: 'no_app' }));
  };
  return {
    openUrl: url => void services.sharing.openUrl(url).catch(reportFailure),
    shareText: text => void services.sharing.shareText(text).catch(reportFailure),
  };
}
