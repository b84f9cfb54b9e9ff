import { useEffect, type EffectCallback } from 'react';

let searchParams: Record<string, string> = {};

export function setSearchParams(params: Record<string, string>) {
  searchParams = params;
}

export const router = {
  back: jest.fn(),
  canGoBack: jest.fn(() => true),
  dismiss: jest.fn(),
  dismissAll: jest.fn(),
  dismissTo: jest.fn(),
  navigate: jest.fn(),
  push: jest.fn(),
  replace: jest.fn(),
  setParams: jest.fn(),
};

const navigation = {
  addListener: () => () => undefined,
  dispatch: jest.fn(),
  setOptions: jest.fn(),
};

export const useRouter = () => router;
export const useNavigation = () => navigation;
export const useLocalSearchParams = () => searchParams;
export const useIsFocused = () => true;
export const usePreventRemove = jest.fn();

export function useFocusEffect(effect: EffectCallback) {
  useEffect(effect, [effect]);
}

export function Redirect({ href }: { href: unknown }) {
  useEffect(() => void router.replace(href), [href]);
  return null;
}
export const usePathname = () => '/';
