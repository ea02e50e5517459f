const problem = (status, code) => Response.json({ title: code, status, code }, { status });

/** Ways for a request to fare. Each gets `deliver`, which hands it to the real server. */
export const networks = {
  good: (deliver) => deliver(),
  none: () => Promise.reject(new TypeError('Failed to fetch')),
  lostReply: (deliver) => deliver().then(networks.none),
  cutReply: async (deliver) => {
    const { status, headers } = await deliver();
    return status === 204 || status === 304
      ? networks.none()
      : new Response('{"id":', { status, headers });
  },
  duplicate: async (deliver) => (await Promise.all([deliver(), deliver()]))[1],
  captivePortal: () =>
    new Response('<html>Đăng nhập Wi-Fi</html>', { headers: { 'content-type': 'text/html' } }),
  proxyRefusal: () => new Response('Forbidden', { status: 403 }),
  serverError: () => problem(500, 'internal'),
  unavailable: () => problem(503, 'unavailable'),
  tooManyRequests: () => problem(429, 'too_many_requests'),
};
