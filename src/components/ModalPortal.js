import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetModalCountContext = createContext(null);

/** Hosts each ModalPortal, and hides `children` from screen readers while one is mounted. */
export function ModalHost({ children }) {
  const [modalCount, setModalCount] = useState(0);
  const hasModal = modalCount > 0;

  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={hasModal}
          importantForAccessibility={hasModal ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

/** Renders `children` above every screen. */
export function ModalPortal({ children }) {
  const setModalCount = useContext(SetModalCountContext);

  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
