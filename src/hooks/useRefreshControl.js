import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './useTheme';

/** Returns the pull-to-refresh control of `query`. A background refetch does not show it. */
export function useRefreshControl(query) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.brand}
        colors={[colors.brand]}
      />
    )
  );
}
