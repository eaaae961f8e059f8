import { Router } from "express";

export const createReportsRouter = () => Router();
