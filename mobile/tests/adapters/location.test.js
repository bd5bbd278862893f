import { waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { locationAdapter } from "@/adapters/location";

jest.mock("expo-location");

const buildFix = (latitude) => ({ coords: { latitude, longitude: 9 } });

beforeEach(() => Location.getLastKnownPositionAsync.mockResolvedValue(null));

test("the last known position is reported before the first fix", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(buildFix(45));
  Location.watchPositionAsync.mockImplementation(async (_options, reportFix) =>
    reportFix(buildFix(46)),
  );
  const onPosition = jest.fn();

  locationAdapter.watchPosition(onPosition);

  await waitFor(() =>
    expect(onPosition.mock.calls).toEqual([[{ lat: 45, lng: 9 }], [{ lat: 46, lng: 9 }]]),
  );
});

test("stopping before the watch has started still removes it", async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });

  await locationAdapter.watchPosition(() => {})();

  expect(remove).toHaveBeenCalled();
});

test("location services that are off cause no error", async () => {
  Location.watchPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  const stopWatching = locationAdapter.watchPosition(() => {});

  await expect(stopWatching()).resolves.toBeUndefined();
});

test.each([
  ["granted", true, "granted"],
  ["undetermined", true, "undetermined"],
  ["denied", true, "denied"],
  ["denied", false, "blocked"],
])("the status %s with canAskAgain %s is %s", async (status, canAskAgain, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await locationAdapter.getPermission()).toBe(expected);
});
