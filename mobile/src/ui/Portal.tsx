import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles';

interface Layer {
  /** The topmost modal layer hides everything else from screen readers. False while closing. */
  isModal: boolean;
  children: ReactNode;
}

type LayersById = Record<string, Layer>;

const SetLayersContext = createContext<Dispatch<SetStateAction<LayersById>> | null>(null);

/** Renders the content of every descendant Portal above `children`, in mount order. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [layersById, setLayersById] = useState<LayersById>({});
  const layers = Object.entries(layersById);
  const activeLayerId = layers.filter(([, layer]) => layer.isModal).pop()?.[0];
  return (
    <SetLayersContext value={setLayersById}>
      <View aria-hidden={activeLayerId !== undefined} collapsable={false} style={commonStyles.fill}>
        {children}
      </View>
      {layers.map(([id, layer]) => (
        <View
          key={id}
          aria-hidden={id !== activeLayerId}
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.layer, !layer.isModal && styles.closing]}
        >
          {layer.children}
        </View>
      ))}
    </SetLayersContext>
  );
}

/** Renders `children` in the PortalHost. They read the host's contexts, not this component's. */
export function Portal({ isModal, children }: Layer): null {
  const id = useId();
  const setLayersById = useContext(SetLayersContext);
  if (setLayersById === null) {
    throw new Error('Portal requires a PortalHost ancestor');
  }

  // A layout effect updates the host before paint, so controlled inputs keep their cursor position.
  useLayoutEffect(() => {
    setLayersById(layers => ({ ...layers, [id]: { isModal, children } }));
  }, [setLayersById, id, isModal, children]);

  useLayoutEffect(() => {
    return () => setLayersById(({ [id]: removedLayer, ...layers }) => layers);
  }, [setLayersById, id]);

  return null;
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  // The second tap of a double tap must neither repeat an action nor reach the screen below.
  closing: { pointerEvents: 'box-only' },
});
