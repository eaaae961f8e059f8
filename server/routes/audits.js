import { Router } from "express";

export const createAuditsRouter = () => Router();
