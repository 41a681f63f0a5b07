import {useState} from 'react';

import {PermissionContext} from '../hooks/usePermission';

/** Shares the statuses of `usePermission`, so that a grant on one screen reaches the others. */
const PermissionProvider = ({children}) => (
  <PermissionContext value={useState({})}>{children}</PermissionContext>
);

export default PermissionProvider;
