import { Router } from "express";

export const createAuthRouter = () => Router();
