import { cleanup } from "@testing-library/react-native";

jest.spyOn(console, "error");

// Testing Library's automatic cleanup yields to the event loop before it unmounts, so a pending
// timer or render would update the tree outside `act`. This hook replaces it.
afterEach(cleanup);

// React reports updates outside `act`, duplicate keys and similar defects only through the console.
afterEach(() => expect(console.error).not.toHaveBeenCalled());
