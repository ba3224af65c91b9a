import type { ReactElement } from 'react';

import SignedInLayout from '@/app/(signed-in)/_layout';
import { DevMenuHandle } from '@/dev/dev-menu-handle';

export default function DevSignedInLayout(): ReactElement {
  return (
    <>
      <SignedInLayout />
      <DevMenuHandle />
    </>
  );
}
