import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LaterBudgetNote } from '@/components/budget/LaterBudgetNote';
import { useCostCentres } from '@/queries/company';
import type { RequestFormState } from './draft-autosave';

/** Appears once the chosen day and cost centre put the request into a later year's budget. */
export function BudgetYearHint({ form }: { form: RequestFormState }) {
  const [code, neededBy] = useWatch({ control: form.control, name: ['costCentre', 'neededBy'] });
  const centre = useCostCentres().data?.find((each) => each.code === code);
  const year = centre?.laterBudgets.find(({ from, to }) => from <= neededBy && neededBy <= to);
  if (!year) return null;
  return (
    <View className="-mt-1.5 px-1">
      <LaterBudgetNote yearName={year.yearName} />
    </View>
  );
}
