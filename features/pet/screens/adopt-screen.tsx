import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AdoptionForm } from '../components/adoption-form';
import { CoatReveal } from '../components/coat-reveal';
import { useAdoption } from '../hooks/use-adoption';

export function AdoptScreen(): ReactElement {
  const navigation = useNavigation();
  const adoption = useAdoption();

  if (!adoption.adoptedPet) return <AdoptionForm adoption={adoption} onBack={navigation.goBack} />;
  return (
    <CoatReveal
      pet={adoption.adoptedPet}
      onContinue={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
    />
  );
}
