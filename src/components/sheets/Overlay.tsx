import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

/** Adds or updates the overlay `id`, or removes it if `content` is null. */
type SetOverlay = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay | null>(null);

const TAP_GUARD_MS = 300;

/** Takes the second tap of a double tap, which would hit whatever lay under a closed sheet. */
function TapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isActive && <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  );
}

/**
 * Draws overlays above the whole app. They are plain views and not native modals, because iOS
 * drops a modal, photo picker or share sheet that is presented while another modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const [lastClosedId, setLastClosedId] = useState<string | null>(null);
  const setOverlay = useCallback<SetOverlay>((id, content) => {
    if (content === null) setLastClosedId(id);
    setOverlays((previous) => {
      const next = new Map(previous);
      if (content === null) next.delete(id);
      else next.set(id, content);
      return next;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {lastClosedId !== null && <TapGuard key={lastClosedId} />}
    </OverlayContext>
  );
}

/** Renders `children` in the OverlayHost. They see the host's contexts, not those of the caller. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const setOverlay = useRequiredContext(OverlayContext, 'OverlayContext');
  const id = useId();
  useLayoutEffect(() => setOverlay(id, children), [setOverlay, id, children]);
  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
