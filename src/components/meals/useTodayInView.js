import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { SPACE } from '../../config/theme';
import { useIsTabShown } from '../../hooks/useIsTabShown';

/**
 * Scrolls a page of `days` so that it shows today, when its tab opens and on a new day.
 * Turning the week or planning a meal leaves the page where it is.
 */
export function useTodayInView(days, today) {
  const ref = useRef(null);
  const isShown = useIsTabShown(useRoute());
  const [pageHeight, setPageHeight] = useState(0);
  const [layouts, setLayouts] = useState({});
  const isLaidOut = pageHeight > 0 && Object.keys(layouts).length === days.length;

  const reveal = useEffectEvent((date) => {
    const day = layouts[days.indexOf(date)];
    if (!day) return;
    const showsFromTop = day.y + day.height <= pageHeight;
    ref.current.scrollTo({ y: showsFromTop ? 0 : day.y - SPACE.l, animated: false });
  });

  useEffect(() => {
    if (isShown && isLaidOut) reveal(today);
  }, [isShown, isLaidOut, today]);

  return {
    pageProps: { ref, onLayout: ({ nativeEvent }) => setPageHeight(nativeEvent.layout.height) },
    noteDayLayout: (index, layout) => setLayouts((all) => ({ ...all, [index]: layout })),
  };
}
