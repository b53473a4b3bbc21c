import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/admin/",
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  build: { outDir: "../dist/admin", emptyOutDir: true, chunkSizeWarningLimit: 1200 },
});
