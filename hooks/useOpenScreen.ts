import { type Href, useNavigation, useRouter } from "expo-router";

/** Returns a function that opens `href`, unless an earlier tap has already opened a screen. */
export function useOpenScreen(): (href: Href) => void {
  const router = useRouter();
  const navigation = useNavigation();
  return (href) => {
    if (navigation.isFocused()) {
      router.navigate(href);
    }
  };
}
