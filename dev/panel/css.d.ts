/** Metro bundles style sheets for the browser. */
declare module "*.css";
