// Opens a vendor's authorisation page in a new tab, so that a call in this one goes on.

export const RETURN_TO: 'website' | 'app' = 'website';

/** Gives the vendor's answer if it comes back here. In a browser the new tab finishes by itself. */
export async function visitVendor(findUrl: () => Promise<string>): Promise<string | null> {
  // Opened before the request, while the browser still counts it as the user's click.
  const tab = window.open();
  if (!tab) throw new Error('Allow pop-ups for this site, then press Connect again.');
  tab.opener = null;
  try {
    tab.location.href = await findUrl();
    return null;
  } catch (error) {
    tab.close();
    throw error;
  }
}
