import { useNavigation } from '@react-navigation/native';

/** Goes to a plant's live values from any screen, closing whatever covers the tabs. */
export function useOpenPlant(): (plantId: string) => void {
  const navigation = useNavigation();
  return (plantId) =>
    navigation.navigate(
      'Tabs',
      { screen: 'PlantsTab', params: { screen: 'Plant', params: { plantId }, initial: false, pop: true } },
      { pop: true },
    );
}
