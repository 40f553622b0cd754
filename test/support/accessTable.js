import assert from 'node:assert/strict';

/** Returns each route of the routers, and of the routers mounted on them, as "METHOD /path". */
export function listRoutes(routers) {
  return routers
    .flatMap(({ stack = [] }) => stack)
    .flatMap(({ route, handle }) =>
      route
        ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
        : listRoutes([handle]),
    );
}

function sendRequest(api, { route, params, body, file }) {
  const [method, pattern] = route.split(' ');
  const request = api[method.toLowerCase()](
    pattern.replace(/:(\w+)/g, (match, name) => params[name]),
  );
  return file ? request.field(body ?? {}).attach('file', file, 'upload') : request.send(body);
}

/**
 * Sends each row's request as each of `clients`, in their order, and compares the statuses. A row is
 * `{ route: "METHOD /path/:id", params?, body?, file?, expected }`, and `expected` has one status per
 * client. A route of `routers` that has no row fails the test.
 */
export async function testAccessTable(testContext, { routers, clients, rows }) {
  await testContext.test('has a row for every route', () => {
    assert.deepEqual(new Set(rows.map(({ route }) => route)), new Set(listRoutes(routers)));
  });

  const clientNames = Object.keys(clients);
  const labelStatuses = (statuses) =>
    statuses.map((status, index) => `${clientNames[index]}: ${status}`);
  for (const row of rows) {
    await testContext.test(row.route, async () => {
      const statuses = [];
      for (const api of Object.values(clients)) statuses.push((await sendRequest(api, row)).status);
      assert.deepEqual(labelStatuses(statuses), labelStatuses(row.expected));
    });
  }
}
