import axios, {
  type AxiosInstance,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
} from "axios";

export const FAULTS = [
  "droppedRequest",
  "droppedResponse",
  "timeout",
  "badGateway",
  "captivePortal",
  "expiredToken",
  "appRestart",
] as const;
export type Fault = (typeof FAULTS)[number];

export interface FaultEffects {
  /** Chooses what happens to the next request. Null lets it through. */
  pickFault: () => Fault | null;
  expireToken: () => Promise<void>;
  /** Fires the phone's request timeout. */
  exceedTimeout: () => void;
  killApp: () => void;
}

const sendRequest = getAdapter("http");

function buildHtmlResponse(config: InternalAxiosRequestConfig, status: number): AxiosResponse {
  return { config, status, statusText: "", headers: {}, data: "<html></html>" };
}

/** A client for the API at `getBaseUrl()`. Most faults strike after the server has committed. */
export function createFaultyHttpClient(
  getBaseUrl: () => string,
  effects: FaultEffects,
): AxiosInstance {
  async function sendWithFault(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const fault = effects.pickFault();
    if (fault === "droppedRequest") throw new Error("The request was dropped");
    if (fault === "captivePortal") return buildHtmlResponse(config, 200);
    if (fault === "expiredToken") await effects.expireToken();

    const response = await sendRequest({ ...config, baseURL: getBaseUrl() });

    if (fault === "droppedResponse") throw new Error("The response was dropped");
    if (fault === "badGateway") return buildHtmlResponse(config, 502);
    // Both abort the request, so the app never sees the response.
    if (fault === "timeout") effects.exceedTimeout();
    if (fault === "appRestart") effects.killApp();
    return response;
  }

  return axios.create({ proxy: false, adapter: sendWithFault });
}
