import { MantineProvider } from "@mantine/core";
import { Notifications } from "@mantine/notifications";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { createBrowserRouter, Navigate, RouterProvider } from "react-router";

import { CONSOLE_PATH } from "@shared/schemas/console/collection";

import { SessionGate } from "./components/auth/SessionGate";
import { StandaloneLayout } from "./components/layout/StandaloneLayout";
import { getChargePath } from "./lib/charges";
import { queryClient } from "./lib/queryClient";
import { NAVIGATION_SECTIONS } from "./navigation";
import { ChargePage } from "./pages/ChargePage";
import { ErrorPage } from "./pages/ErrorPage";
import { resolveCssVariables, theme } from "./theme/theme";

const pageRoutes = [
  ...NAVIGATION_SECTIONS.flatMap(({ pages }) => pages),
  { path: getChargePath(":id"), Component: ChargePage },
].map(({ path, Component }) => ({
  path,
  Component,
  // A page's own boundary keeps the navigation available.
  ErrorBoundary: ErrorPage,
}));

const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      errorElement: (
        <StandaloneLayout>
          <ErrorPage />
        </StandaloneLayout>
      ),
      children: [...pageRoutes, { path: "*", element: <Navigate to="/" replace /> }],
    },
  ],
  { basename: CONSOLE_PATH },
);

export function App(): ReactNode {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
      <Notifications position="bottom-center" withinPortal={false} />
    </MantineProvider>
  );
}
