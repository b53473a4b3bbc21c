import { Router } from "express";

export function createConsoleFileRouter(): Router {
  return Router();
}
