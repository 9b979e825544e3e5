import {useState} from 'react';
import {RefreshControl, ScrollView} from 'react-native';
import {useQueryClient} from '@tanstack/react-query';
import {useBottomInset} from '../hooks/useBottomInset';
import {colours, space} from '../theme';

/** A page's scrolling body, clear of the tab bar. Pulling it down reloads what is on screen. */
export const PageScroll = ({refreshable = true, contentContainerStyle, ...rest}) => {
  const queryClient = useQueryClient();
  const paddingBottom = useBottomInset() + space.section;
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async () => {
    setRefreshing(true);
    await queryClient.refetchQueries({type: 'active'});
    setRefreshing(false);
  };

  return (
    <ScrollView
      contentContainerStyle={[contentContainerStyle, {paddingBottom}]}
      refreshControl={
        refreshable ? (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colours.accent}
            colors={[colours.accent]}
          />
        ) : undefined
      }
      {...rest}
    />
  );
};
