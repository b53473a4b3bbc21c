import { fireEvent, render, screen } from "@testing-library/react-native";

import { DayRangePicker } from "./DayRangePicker";

it.each([
  ["completes an open range", { from: "2027-07-05" }, { from: "2027-07-05", to: "2027-07-12" }],
  ["restarts a complete range", { from: "2027-07-05", to: "2027-07-05" }, { from: "2027-07-12" }],
])("%s with the pressed day", (_behaviour, range, expectedRange) => {
  const onChange = jest.fn();
  render(<DayRangePicker range={range} maxDay="2027-07-20" onChange={onChange} />);

  fireEvent.press(screen.getByText("12"));

  expect(onChange).toHaveBeenCalledWith(expectedRange);
});
