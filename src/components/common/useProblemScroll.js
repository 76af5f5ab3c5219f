import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { SPACE } from '../../config/theme';

/** The Set of a sheet's fields that show a problem. */
export const FaultyFieldsContext = createContext(new Set());

/** A ref for a field, by which its sheet finds it while it `isFaulty`. */
export function useFaultyField(isFaulty) {
  const ref = useRef(null);
  const faultyFields = useContext(FaultyFieldsContext);
  useEffect(() => {
    if (!isFaulty) return undefined;
    const field = ref.current;
    faultyFields.add(field);
    return () => void faultyFields.delete(field);
  }, [isFaulty, faultyFields]);
  return ref;
}

const topWithin = (content) => (field) =>
  new Promise((resolve) => field.measureLayout(content, (left, top) => resolve(top)));

/** `noteAttempt()` scrolls to the first of the fields that show a problem once they are drawn. */
export function useProblemScroll() {
  const scrollRef = useRef(null);
  const [faultyFields] = useState(() => new Set());

  function showFirstProblem() {
    const area = scrollRef.current;
    if (!area || faultyFields.size === 0) return;
    Promise.all([...faultyFields].map(topWithin(area.getInnerViewRef()))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.min(...tops) - SPACE.l, animated: false }),
    );
  }

  return { scrollRef, faultyFields, noteAttempt: () => requestAnimationFrame(showFirstProblem) };
}
