/** Signs in at the demo provider of a listening server as a browser would. Gives the address at which it ends. */
export async function signInAtDemo(url, card) {
  const cookies = new Map();
  for (let next = new URL(url), form; ;) {
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetch(next, {
      redirect: 'manual',
      headers,
      method: form ? 'POST' : 'GET',
      body: form,
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    const page = await response.text();
    if (response.status >= 400) throw new Error(`${response.status} ${page}`);
    form = response.ok ? new URLSearchParams({ card }) : undefined;
    next = new URL(response.headers.get('location') ?? next, next);
    if (next.protocol === 'sentier:') return next.href;
  }
}

/** Moves every link a day back, so that a walk which has already taken place can earn. */
export async function backdateLinks(db) {
  await db
    .updateTable('users')
    .set((eb) => ({ loyaltyLinkedAt: eb('loyaltyLinkedAt', '-', 86_400_000) }))
    .execute();
}
