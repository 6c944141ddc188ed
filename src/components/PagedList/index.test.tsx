import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Providers } from "@/app/shell/Providers";
import { createTestRuntime } from "@test/app/renderScreen";
import { Text } from "../Text";
import { PagedList } from ".";

const Stack = createNativeStackNavigator();

const ITEM_COUNT = 1000;
/** The test window shows 9 rows of 100 points, and the list draws a few more on each side. */
const MAX_ROW_COUNT = 20;
const ROW_HEIGHT = 100;

async function renderList() {
  const data = Array.from({ length: ITEM_COUNT }, (_, index) => `Row ${index}`);
  await renderAsync(
    <Providers runtime={await createTestRuntime()}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="List">
            {() => (
              <PagedList
                query={{ data, error: null, refetch: jest.fn() }}
                keyExtractor={(item) => item}
                renderItem={({ item }) => <Text>{item}</Text>}
                emptyState={null}
              />
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  return screen.findByText("Row 0");
}

function countRows() {
  return screen.getAllByText(/^Row /, { includeHiddenElements: true }).length;
}

test("renders only the visible rows of 1,000 items", async () => {
  await renderList();
  expect(await screen.findByText("Row 8")).toBeOnTheScreen();
  expect(countRows()).toBeLessThanOrEqual(MAX_ROW_COUNT);
});

test("renders only the visible rows after a scroll to the middle", async () => {
  fireEvent.scroll(await renderList(), {
    nativeEvent: {
      contentOffset: { x: 0, y: 500 * ROW_HEIGHT },
      contentSize: { width: 390, height: ITEM_COUNT * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  expect(await screen.findByText("Row 504")).toBeOnTheScreen();
  expect(countRows()).toBeLessThanOrEqual(MAX_ROW_COUNT);
});
