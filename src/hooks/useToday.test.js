import { act, renderHook } from "@testing-library/react-native";

import { createTestServices } from "../../dev/testing/testServices";
import { ServicesContext } from "./useServices";
import { useToday } from "./useToday";

it("changes after local midnight while the app stays in view", async () => {
  jest.useFakeTimers({ now: new Date("2026-03-04T23:59:30") });
  const services = createTestServices({ gatewayUrl: "https://gateway.test" });
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const { result } = renderHook(useToday, { wrapper });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(result.current).toBe("2026-03-05");
});
