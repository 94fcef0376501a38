/** Returns the directives that are valid in both a `<meta>` element and a header. */
export function createContentSecurityPolicy(backendOrigins) {
  return [
    "default-src 'none'",
    // libsodium is WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self'",
    `connect-src ${backendOrigins.join(' ')}`,
    "base-uri 'none'",
    "form-action 'none'",
    "require-trusted-types-for 'script'",
  ].join('; ');
}

/** Returns the response headers that the website's host must send with every file. */
export function createSecurityHeaders(backendOrigins) {
  return {
    'Content-Security-Policy': `${createContentSecurityPolicy(backendOrigins)}; frame-ancestors 'none'`,
    'Cross-Origin-Opener-Policy': 'same-origin',
    'Cross-Origin-Resource-Policy': 'same-origin',
    'Permissions-Policy': 'microphone=(self), camera=(), geolocation=()',
    'Referrer-Policy': 'no-referrer',
    'Strict-Transport-Security': 'max-age=63072000; includeSubDomains',
    'X-Content-Type-Options': 'nosniff',
  };
}
