import { screen } from "@testing-library/react-native";

import { enterText, pressControl, renderApp } from "../support/renderApp";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";

const server = setUpTestServer();

it("acceptance check 1: an uninvited email gets the not-set-up message and loads no data", async () => {
  const services = createRealApiDevice(server);
  const requestSpy = jest.spyOn(services.httpClient, "request");
  await renderApp(services);

  await enterText("Email", "uninvited@operator.test");
  await pressControl("Continue");

  expect(
    await screen.findByText("Your account is not set up. Contact your operator administrator."),
  ).toBeOnTheScreen();
  expect(requestSpy.mock.calls.map(([request]) => request.url)).toEqual(["/auth/start"]);
});
