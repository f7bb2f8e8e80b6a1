import type { ReactElement } from 'react';

import PageFrame from './PageFrame';
import Spinner from './Spinner';

interface Props {
  title: string;
}

/** A page that waits for its content keeps its header, so that the pupil can go back. */
export default function LoadingPage({ title }: Props): ReactElement {
  return (
    <PageFrame title={title}>
      <Spinner />
    </PageFrame>
  );
}
