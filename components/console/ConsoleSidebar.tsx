import { usePathname } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { ConsoleMenu } from './ConsoleMenu';

const STORAGE_KEY = 'crewdocket.menu';
const WIDTHS = { folded: 64, unfolded: 240 };

/** The menu beside a wide page. Until the manager chooses, it is folded only beside the planner. */
export function ConsoleSidebar() {
  const [preference, setPreference] = useState(() => localStorage.getItem(STORAGE_KEY));
  const isPlanner = usePathname() === '/console/planner';
  const isFolded = preference === null ? isPlanner : preference === 'folded';

  const toggleFolding = useCallback(() => {
    const newPreference = isFolded ? 'unfolded' : 'folded';
    setPreference(newPreference);
    localStorage.setItem(STORAGE_KEY, newPreference);
  }, [isFolded]);

  return (
    <View style={{ width: isFolded ? WIDTHS.folded : WIDTHS.unfolded }}>
      <ConsoleMenu isFolded={isFolded} onToggleFolding={toggleFolding} />
    </View>
  );
}
