import { type Href } from 'expo-router';

export const pathToEditEntry = (id: string): Href => ({
  pathname: '/journal/[id]/edit',
  params: { id },
});
