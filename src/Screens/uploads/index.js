import Uploads from "./Uploads.jsx";

export default [{ name: "Uploads", component: Uploads }];
