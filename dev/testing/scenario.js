import axios from "axios";

import { PARENT } from "./fixtures";

/** Creates this test's own state in the fake gateway. dev/fake_gateway/schemas.py lists the fields. */
export const createScenario = async (fixtures) => {
  const http = axios.create({
    baseURL: `${process.env.FAKE_GATEWAY_URL}/scenarios`,
    adapter: "http",
  });
  http.interceptors.response.use(null, ({ message, response }) => {
    throw new Error(`${message}: ${JSON.stringify(response?.data)}`);
  });
  const { id } = (await http.post("", { profiles: [PARENT], ...fixtures })).data;
  const getState = async () => (await http.get(`/${id}`)).data;

  return {
    gatewayUrl: `${http.defaults.baseURL}/${id}/gateway`,
    update: (changes) => http.patch(`/${id}`, changes),
    getState,
    /** Returns the requests received, optionally of one `route` such as "POST /link". */
    getRequests: async (route) =>
      (await getState()).requests.filter(
        ({ method, path }) => !route || `${method} ${path}` === route,
      ),
  };
};
