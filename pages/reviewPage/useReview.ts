import { useState } from 'react';
import { useStore } from 'zustand';

import { createReview, type Review } from '../../utils/stores/reviewStore';

export function useReview(): Review {
  const [review] = useState(createReview);
  return useStore(review);
}
