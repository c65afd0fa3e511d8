import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { View } from "react-native";
import { NativePager } from "@/device/NativePager";

async function renderPager(overrides = {}) {
  const props = {
    ref: createRef(),
    initialPageIndex: 0,
    isPagingEnabled: true,
    onPageSelected: jest.fn(),
    onScrollingChange: jest.fn(),
    ...overrides,
  };
  await render(
    <NativePager {...props}>
      <View />
      <View />
    </NativePager>
  );
  return props;
}

test("passes the initial page and the paging lock to the native view", async () => {
  await renderPager({ initialPageIndex: 1, isPagingEnabled: false });

  expect(screen.root.props).toMatchObject({ initialPage: 1, scrollEnabled: false });
});

test("reports the selected page index", async () => {
  const { onPageSelected } = await renderPager();

  await fireEvent(screen.root, "pageSelected", { nativeEvent: { position: 1 } });

  expect(onPageSelected).toHaveBeenCalledWith(1);
});

test.each([
  ["dragging", true],
  ["settling", true],
  ["idle", false],
])("reports scroll state %s as scrolling: %s", async (pageScrollState, expected) => {
  const { onScrollingChange } = await renderPager();

  await fireEvent(screen.root, "pageScrollStateChanged", { nativeEvent: { pageScrollState } });

  expect(onScrollingChange).toHaveBeenCalledWith(expected);
});
