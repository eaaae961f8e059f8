import { Router } from "express";

export const createChangesRouter = () => Router();
