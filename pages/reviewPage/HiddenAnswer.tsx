import { type ReactNode, useState } from 'react';

import ShowSolutionButton from '../../components/lesson/ShowSolutionButton';

interface Props {
  children: ReactNode;
}

export default function HiddenAnswer({ children }: Props): ReactNode {
  const [revealed, setRevealed] = useState(false);
  return revealed ? children : <ShowSolutionButton onPress={() => setRevealed(true)} />;
}
