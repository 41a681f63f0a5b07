import {useEffect, useState} from 'react';

import {usePlatform} from '../views/hooks/usePlatform';

/** Returns the `lanyard://` link that opened the app, and its setter. It waits through onboarding. */
export const usePendingLink = () => {
  const {linking, reportError} = usePlatform();
  const [link, setLink] = useState(null);
  useEffect(() => {
    linking.getInitialUrl().then(url => url && setLink(url), reportError);
    return linking.subscribe(setLink);
  }, [linking, reportError]);
  return [link, setLink];
};
